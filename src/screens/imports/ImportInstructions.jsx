import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  ScrollContent,
} from '../../components';
import {useShareFile} from '../../hooks/useShareFile';
import {useTranslation} from '../../hooks/useTranslation';
import {getTemplateUrl} from '../../services/api/importsApi';
import {OfflineBanner} from '../sync/OfflineBanner';
import {ImportErrorBanner} from './ImportErrorBanner';

function Step({icon, title, text, children}) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column fills gap="xs">
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {text}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export function ImportInstructions({store}) {
  const {t, language} = useTranslation();
  const shareFile = useShareFile();
  const {resource} = store;

  function shareTemplate() {
    return shareFile({
      url: getTemplateUrl(resource),
      params: {language},
      fileName: t('imports.templateFileName', {
        name: t(`imports.kinds.${resource}.name`),
      }),
    });
  }

  return (
    <ScrollContent>
      <OfflineBanner />
      <ImportErrorBanner store={store} />
      <Step
        icon="table-edit"
        title={t('imports.steps.prepare')}
        text={t(`imports.kinds.${resource}.advice`)}>
        <Button
          isCompact
          variant="secondary"
          icon="download"
          label={t('imports.getTemplate')}
          onPress={shareTemplate}
        />
      </Step>
      <Step
        icon="file-upload-outline"
        title={t('imports.steps.choose')}
        text={t('imports.steps.chooseText')}
      />
      <Step
        icon="text-box-check-outline"
        title={t('imports.steps.review')}
        text={t('imports.steps.reviewText')}
      />
    </ScrollContent>
  );
}
