import {useIsNarrowLayout} from '../../hooks/useLayout';
import {AppText} from '../AppText/AppText';
import {Card, Divider} from '../Card/Card';
import {IconTile} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {StatRow} from '../StatRow/StatRow';

/** The first card of a detail screen. */
export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  badges,
  stats = [],
  children,
}) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={isNarrow ? 40 : 52} />
        <Column fills gap="xxs">
          <AppText selectable variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText selectable variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {badges && <Row wraps>{badges}</Row>}
      {children}
      {stats.some(Boolean) && (
        <>
          <Divider />
          <StatRow stats={stats} />
        </>
      )}
    </Card>
  );
}
