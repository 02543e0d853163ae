import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  Form,
  FormError,
  ListRow,
  Logo,
  PasswordField,
  RowGroup,
  Screen,
  ScrollContent,
  TextLink,
} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {sizes, spacing} from '../../theme';
import {EmailField} from './AccountFields';
import {ServerAddressSheet} from './ServerAddressSheet';

export const SignInScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {session, settings} = useRootStore();
  const {isServerUrlEditable} = useDeviceServices();
  const serverSheet = useDisclosure();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const submitForm = useFormSubmit(form, credentials =>
    session.signIn(credentials),
  );
  const {serverUrl} = settings;

  /** Until the address is set, every action asks for it. */
  const requireServer = action => (serverUrl ? action : serverSheet.open);
  const createLink = routeName =>
    requireServer(() => navigation.navigate(routeName));

  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <Column gap="sm" style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="display" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <AppText color="secondary">{t('auth.tagline')}</AppText>
        </Column>
        {session.endReason && (
          <Banner tone="warning" message={t(`errors.${session.endReason}`)} />
        )}
        {!serverUrl && (
          <Banner
            message={t('auth.server.missing')}
            action={{label: t('auth.server.title'), onPress: serverSheet.open}}
          />
        )}
        <Form form={form} onSubmit={requireServer(submitForm)}>
          <Card gap="lg">
            <EmailField />
            <PasswordField
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              submitsForm
            />
            <FormError />
            <Button
              label={t('auth.signIn')}
              isLoading={form.formState.isSubmitting}
              onPress={requireServer(submitForm)}
            />
            <Column align="center">
              <TextLink
                label={t('auth.forgotPassword')}
                onPress={createLink(ROUTES.resetPassword)}
              />
            </Column>
          </Card>
        </Form>
        <RowGroup>
          <ListRow
            icon="ticket-confirmation-outline"
            tone="success"
            title={t('auth.joinTeam')}
            subtitle={t('auth.joinTeamHint')}
            onPress={createLink(ROUTES.joinTeam)}
          />
          <ListRow
            icon="domain"
            title={t('auth.createCompany')}
            subtitle={t('auth.createCompanyHint')}
            onPress={createLink(ROUTES.createCompany)}
          />
        </RowGroup>
        {isServerUrlEditable && serverUrl && (
          <Column align="center" style={styles.server}>
            <TextLink
              label={t('auth.server.current', {
                address: serverUrl.replace(/^https?:\/\//, ''),
              })}
              color="secondary"
              isUnderlined
              onPress={serverSheet.open}
            />
          </Column>
        )}
      </ScrollContent>
      {serverSheet.isOpen && <ServerAddressSheet onClose={serverSheet.close} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  brand: {marginTop: spacing.xl, marginBottom: spacing.lg},
  appName: {marginTop: spacing.md},
  server: {marginTop: spacing.sm},
});
