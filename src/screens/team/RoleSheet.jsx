import {
  OptionSheet,
  showErrorToast,
  waitForSheetDismissal,
} from '../../components';
import {ROLES} from '../../constants/enums';
import {useTranslation} from '../../hooks/useTranslation';
import {ROLE_ICONS} from './roleIcons';

/** Calls `onSelect(role)` after closing, and shows its rejection as a toast. */
export function RoleSheet({onSelect, ...sheetProps}) {
  const {t} = useTranslation();

  async function handleSelect(role) {
    await waitForSheetDismissal();
    await onSelect(role).catch(showErrorToast);
  }

  return (
    <OptionSheet
      options={ROLES.map(role => ({
        ...ROLE_ICONS[role],
        value: role,
        label: t(`common.roles.${role}`),
        description: t(`team.roleDescriptions.${role}`),
      }))}
      onSelect={handleSelect}
      {...sheetProps}
    />
  );
}
