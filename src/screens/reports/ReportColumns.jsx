import {Column, Row} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';

/** `side` is beside `children` in the wide layout, and otherwise below them. */
export function ReportColumns({side, children}) {
  return useIsWideLayout() ? (
    <Row gap="lg" align="flex-start">
      <Column fills gap="md">
        {children}
      </Column>
      <Column fills gap="md">
        {side}
      </Column>
    </Row>
  ) : (
    <>
      {children}
      {side}
    </>
  );
}
