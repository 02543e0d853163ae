import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../Button/IconButton';
import {ListRow} from '../ListRow/ListRow';
import {showErrorToast} from '../Toast/Toast';
import {Sheet, SheetContent} from './Sheet';
import {waitForSheetDismissal} from './waitForSheetDismissal';

/**
 * The "more" button of a header. `actions` are `{label, icon, onPress,
 * isDestructive?}`; false entries are left out.
 */
export function MenuButton({title, actions}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const availableActions = actions.filter(Boolean);

  async function runAction(action) {
    sheet.close();
    await waitForSheetDismissal();
    try {
      await action.onPress();
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (availableActions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps} title={title}>
        <SheetContent hasRows>
          {availableActions.map(action => (
            <ListRow
              key={action.label}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'info'}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
        </SheetContent>
      </Sheet>
    </>
  );
}
