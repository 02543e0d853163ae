import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Banner,
  Button,
  Column,
  Field,
  IconButton,
  Input,
  Sheet,
  SheetContent,
} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {ScanCamera} from './ScanCamera';
import {UnknownCodeBanner} from './UnknownCodeBanner';
import {useLabelScan} from './useLabelScan';

/** Takes typed codes and those of a keyboard-style scanner, which ends each with Enter. */
function CodeInput({autoFocus, onSubmit}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState();

  function changeText(newText) {
    setSelection(undefined);
    setText(newText);
  }

  async function submitText() {
    changeText('');
    if (text.trim() && !(await onSubmit(text))) {
      // A refused code can be corrected, and is overwritten by the next scan.
      setText(text);
      setSelection({start: 0, end: text.length});
    }
  }

  return (
    <Field label={t('scanner.code')} hint={t('scanner.codeHint')}>
      <Input
        aria-label={t('scanner.code')}
        value={text}
        selection={selection}
        placeholder="(01)…(17)…(10)…"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={
          <IconButton
            icon="arrow-right-circle"
            color="primary"
            label={t('scanner.submitCode')}
            isDisabled={!text.trim()}
            onPress={submitText}
          />
        }
        onChangeText={changeText}
        onSelectionChange={() => setSelection(undefined)}
        onSubmitEditing={submitText}
      />
    </Field>
  );
}

function PendingLabel({scan, expectedProducts}) {
  const {t} = useTranslation();
  const {product, udi} = scan.pendingLabel;
  if (product) {
    const missingField = product.isSerialized ? 'serialNo' : 'batchNo';
    return (
      <Banner
        icon="barcode-scan"
        title={product.name}
        message={t(`scanner.missing.${missingField}`)}
        action={{
          label: t('scanner.continue'),
          onPress: scan.submitPendingLabel,
        }}
      />
    );
  }
  if (udi.udiDi) {
    return (
      <UnknownCodeBanner
        key={udi.udiDi}
        udiDi={udi.udiDi}
        expectedProducts={expectedProducts}
        onLink={scan.linkProduct}
      />
    );
  }
  return (
    <Banner
      icon="barcode-scan"
      title={getBatchLabel(udi)}
      message={t('scanner.missing.udiDi')}
    />
  );
}

const ScanPanel = observer(({expectedProducts, onScan, onClose}) => {
  const {t} = useTranslation();
  const {barcodeScanner} = useDeviceServices();
  const scan = useLabelScan({expectedProducts, onScan, onClose});
  return (
    <SheetContent>
      {barcodeScanner && <ScanCamera onScan={scan.readBarcode} />}
      <Column aria-live="polite" gap="sm">
        {scan.notice && <Banner {...scan.notice} />}
        {scan.pendingLabel && (
          <PendingLabel scan={scan} expectedProducts={expectedProducts} />
        )}
      </Column>
      <CodeInput autoFocus={!barcodeScanner} onSubmit={scan.readBarcode} />
      {scan.notice?.tone === 'success' && (
        <Button label={t('common.done')} onPress={onClose} />
      )}
      {scan.conflictSheet}
    </SheetContent>
  );
});

/**
 * Reads a UDI label and calls `onScan({product, udi})`, which may be async. If
 * that returns Banner props (`{tone, title?, message}`), the sheet shows them and
 * waits for the next label; otherwise it closes. `udi` lacks a batch or serial
 * number if the user continued without one. With `expectedProducts`, an unknown
 * code can be linked only to one of those.
 */
export function ScanSheet({expectedProducts, onScan, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('scanner.title')} {...sheetProps}>
      <ScanPanel
        expectedProducts={expectedProducts}
        onScan={onScan}
        onClose={sheetProps.onClose}
      />
    </Sheet>
  );
}
