import {StyleSheet} from 'react-native';

import {Card, Row, SkeletonRows} from '../../components';

export function DashboardSkeleton() {
  return (
    <>
      <Card style={styles.salesCard} />
      <Row>
        <Card style={styles.tile} />
        <Card style={styles.tile} />
        <Card style={styles.tile} />
      </Row>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  salesCard: {height: 142},
  tile: {flex: 1, height: 116},
});
