import {
  AppText,
  Button,
  Column,
  Row,
  Sheet,
  SheetContent,
  showErrorToast,
  showToast,
  waitForSheetDismissal,
} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, spacing} from '../../theme';

/** Shows and shares a one-time code. `kind` is `invites` or `resets`. */
export function CodeSheet({
  kind,
  title,
  code,
  expiresAt,
  secondaryButton,
  onClose,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormat();
  const {sharing} = useDeviceServices();
  const {company, settings} = useStores();
  const time = formatDateTime(expiresAt);

  async function shareCode() {
    const message = t(`team.${kind}.message`, {
      code,
      time,
      company: company.name,
      serverUrl: settings.serverUrl,
    });
    onClose();
    await waitForSheetDismissal();
    const outcome = await sharing.shareText(message).catch(showErrorToast);
    if (outcome === 'copied') {
      showToast(t('team.codeCopied'));
    }
  }

  const footer = (
    <Row gap="md">
      {secondaryButton}
      <Button
        fills
        icon="share-variant-outline"
        label={t('team.shareCode')}
        onPress={shareCode}
      />
    </Row>
  );
  return (
    <Sheet isOpen title={title} footer={footer} onClose={onClose}>
      <SheetContent>
        <Column gap="xs" style={styles.codeBox}>
          <AppText
            selectable
            variant="title"
            color="info"
            align="center"
            style={styles.code}>
            {code}
          </AppText>
          <AppText variant="caption" color="info" align="center">
            {t('team.validUntil', {time})}
          </AppText>
        </Column>
        <AppText color="secondary">{t(`team.${kind}.instructions`)}</AppText>
      </SheetContent>
    </Sheet>
  );
}

const useStyles = createStyleHook(colors => ({
  codeBox: {
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tints.info,
  },
  code: {letterSpacing: 2},
}));
