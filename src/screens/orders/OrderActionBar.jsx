import {observer} from 'mobx-react-lite';
import {AppText, Button, Column, Row} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

function getVariant(action, primaryAction) {
  if (action.isDestructive) {
    return 'danger';
  }
  return action === primaryAction ? 'primary' : 'secondary';
}

/**
 * Buttons of equal width; the last is the primary one. `actions` are `{label,
 * onPress, isDestructive?, worksOffline?}`.
 */
export const OrderActionBar = observer(({actions}) => {
  const {t} = useTranslation();
  const {sync} = useStores();
  const primaryAction = actions[actions.length - 1];
  return (
    <>
      {sync.isDisconnected && !primaryAction.worksOffline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('orders.detail.needsConnection', {action: primaryAction.label})}
        </AppText>
      )}
      <Row gap="md" align="stretch">
        {actions.map(action => (
          <Column key={action.label} fills>
            <Button
              fills
              variant={getVariant(action, primaryAction)}
              label={action.label}
              onPress={action.onPress}
            />
          </Column>
        ))}
      </Row>
    </>
  );
});
