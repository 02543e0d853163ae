import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Badge,
  Column,
  ListRow,
  ProgressBar,
  Row,
  RowContainer,
  RowGroup,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getCompanyCertificateParams} from './companyCertificateParams';

function getSetupSteps({setup, companyCertificates}, company) {
  const {hasLicence, hasPermit} = companyCertificates;
  return [
    {
      name: hasLicence && !hasPermit ? 'permit' : 'certificates',
      icon: 'shield-check-outline',
      isDone: hasLicence && hasPermit,
      routeName: ROUTES.certificateForm,
      params: getCompanyCertificateParams(company, hasLicence),
    },
    {
      name: 'supplier',
      icon: 'handshake-outline',
      isDone: setup.hasPartner,
      routeName: ROUTES.partnerForm,
    },
    {
      name: 'product',
      icon: 'tag-outline',
      isDone: setup.hasProduct,
      routeName: ROUTES.productForm,
    },
    {
      name: 'customer',
      icon: 'hospital-building',
      isDone: setup.hasCustomer,
      routeName: ROUTES.customerForm,
    },
    {
      name: 'order',
      icon: 'cart-outline',
      isDone: setup.hasOrder,
      routeName: ROUTES.orderEditor,
      params: {kind: 'purchase'},
    },
  ];
}

export const SetupChecklist = observer(({figures}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {company} = useStores();
  const steps = getSetupSteps(figures, company);
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <RowGroup>
      <RowContainer>
        <Column fills gap="sm">
          <Row wraps justify="space-between">
            <AppText role="heading" variant="heading">
              {t('dashboard.setup.title')}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t('dashboard.setup.progress', {
                doneCount,
                stepCount: steps.length,
              })}
            </AppText>
          </Row>
          <ProgressBar
            label={t('dashboard.setup.title')}
            color="success"
            fraction={doneCount / steps.length}
          />
        </Column>
      </RowContainer>
      <ListRow
        icon="file-excel-outline"
        tone="success"
        title={t('imports.title')}
        subtitle={t('imports.setupHint')}
        onPress={() => navigation.navigate(ROUTES.importData)}
      />
      {steps.map(({name, icon, isDone, routeName, params}) =>
        isDone ? (
          <ListRow
            key={name}
            icon="check"
            tone="success"
            title={t(`dashboard.setup.${name}.title`)}
            titleColor="secondary"
            trailing={<Badge tone="success" label={t('common.done')} />}
          />
        ) : (
          <ListRow
            key={name}
            icon={icon}
            title={t(`dashboard.setup.${name}.title`)}
            subtitle={t(`dashboard.setup.${name}.hint`)}
            onPress={() => navigation.navigate(routeName, params)}
          />
        ),
      )}
    </RowGroup>
  );
});
