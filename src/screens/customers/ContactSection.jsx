import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Column,
  EmptyCard,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {callPhone} from '../common/counterpartyProfile';
import {SyncBadge} from '../sync/SyncBadge';

function ContactRow({contact, onEdit}) {
  const {t} = useTranslation();
  const {name, title, phone, note, archivedAt} = contact;
  const canCall = phone !== '' && !archivedAt;
  return (
    <Row gap="xxs" style={onEdit && styles.editableRow}>
      <Column fills>
        <ListRow
          icon={canCall ? 'phone-outline' : 'account-outline'}
          tone={canCall ? 'success' : 'neutral'}
          title={name}
          subtitle={joinParts([title, phone])}
          aria-label={joinParts([
            t('customers.contacts.call', {name}),
            title,
            phone,
          ])}
          trailing={
            <SyncBadge record={contact}>
              {archivedAt ? (
                <Badge label={t('customers.contacts.archived')} />
              ) : null}
            </SyncBadge>
          }
          onPress={canCall ? () => callPhone(phone) : undefined}>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </ListRow>
      </Column>
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          size={20}
          color="secondary"
          label={t('customers.contacts.editNamed', {name})}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

export const ContactSection = observer(({customerId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contacts, hasPermission} = useStores();
  const canWrite = hasPermission('customers.write');
  const customerContacts = contacts.getCustomerContacts(customerId);
  const openForm = params => navigation.push(ROUTES.contactForm, params);
  return (
    <Section
      title={t('customers.contacts.title')}
      action={
        canWrite && {
          label: t('common.add'),
          accessibilityLabel: t('customers.contacts.add'),
          onPress: () => openForm({customerId}),
        }
      }>
      {customerContacts.length === 0 && (
        <EmptyCard
          icon="card-account-phone-outline"
          message={t('customers.contacts.empty')}
        />
      )}
      <RowGroup>
        {customerContacts.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onEdit={canWrite ? () => openForm({id: contact.id}) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

const styles = StyleSheet.create({
  editableRow: {paddingRight: spacing.sm},
});
