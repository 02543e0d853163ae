import {CardList} from '../../components';
import {FieldScrollView} from '../../components/FieldScrollView/FieldScrollView';

function renderScrollView(scrollProps) {
  return <FieldScrollView {...scrollProps} />;
}

/** A CardList that keeps the focused input of a row above the keyboard. */
export function InputList(listProps) {
  // On Android, an input loses the focus when its row is clipped.
  return (
    <CardList
      removeClippedSubviews={false}
      renderScrollComponent={renderScrollView}
      {...listProps}
    />
  );
}
