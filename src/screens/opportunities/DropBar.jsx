import {StyleSheet, View} from 'react-native';
import {AppText, Row} from '../../components';
import {OPPORTUNITY_STAGES} from '../../constants/enums';
import {useTranslation} from '../../hooks/useTranslation';
import {radius, sizes, useColors} from '../../theme';
import {isOpenStage} from '../../utils/opportunities';
import {TONE_BY_STAGE} from './stageTones';

function DropTarget({stage, drag}) {
  const {t} = useTranslation();
  const colors = useColors();
  const isHovered = drag.hoveredStage === stage;
  const openStageTone = isHovered ? 'info' : 'neutral';
  const tone = isOpenStage(stage) ? openStageTone : TONE_BY_STAGE[stage];
  const name = t(`opportunities.stages.${stage}`);
  return (
    <View
      ref={drag.createTargetRef(stage)}
      role="group"
      aria-label={t('opportunities.dropOn', {stage: name})}
      style={[
        styles.target,
        {
          backgroundColor: colors.tints[tone],
          borderColor: isHovered ? colors[tone] : colors.transparent,
        },
      ]}>
      <AppText variant="label" color={tone} numberOfLines={1}>
        {name}
      </AppText>
    </View>
  );
}

export function DropBar({drag}) {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {t('opportunities.dropHint')}
      </AppText>
      <Row wraps>
        {OPPORTUNITY_STAGES.map(stage => (
          <DropTarget key={stage} stage={stage} drag={drag} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
