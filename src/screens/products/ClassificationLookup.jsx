import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {Banner, Button, OptionSheet} from '../../components';
import {getSpecialtyLabel} from '../../constants/specialties';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

const CLASSIFICATION_FIELDS = ['specialty', 'deviceClass', 'catalogCode'];

/** Fills the form's classification from its `name`; asks when several kinds match. */
export function ClassificationLookup() {
  const {t, language} = useTranslation();
  const {products} = useStores();
  const {getValues, setValue, trigger} = useFormContext();
  const [lookup, setLookup] = useState(null);
  const [chosenIndex, setChosenIndex] = useState(null);
  const sheet = useDisclosure();
  const candidates = lookup?.candidates ?? [];
  const getKindName = ({name, englishName}) =>
    language === 'zh-CN' ? name : `${englishName} (${name})`;

  function applyCandidate(candidate, index) {
    for (const name of CLASSIFICATION_FIELDS) {
      setValue(name, candidate[name] ?? '', {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setChosenIndex(index);
  }

  async function lookUpName() {
    if (!(await trigger('name', {shouldFocus: true}))) {
      return;
    }
    const name = getValues('name').trim();
    const result = await products.classifyName(name);
    setChosenIndex(null);
    setLookup({name, candidates: result.candidates});
    if (result.candidates.length === 1) {
      applyCandidate(result.candidates[0], 0);
    } else if (result.candidates.length > 1) {
      sheet.open();
    }
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="text-search"
        label={t('products.lookup.action')}
        onPress={lookUpName}
      />
      {lookup && candidates.length === 0 && (
        <Banner
          tone="neutral"
          message={t('products.lookup.noMatch', {name: lookup.name})}
        />
      )}
      {chosenIndex !== null && (
        <Banner
          title={getKindName(candidates[chosenIndex])}
          message={t('products.lookup.filled')}
          action={
            candidates.length > 1 && {
              label: t('products.lookup.chooseOther'),
              onPress: sheet.open,
            }
          }
        />
      )}
      <OptionSheet
        {...sheet.sheetProps}
        title={t('products.lookup.choose')}
        subtitle={lookup?.name}
        options={candidates.map((candidate, index) => ({
          value: index,
          label: getKindName(candidate),
          description: joinParts([
            t(`common.deviceClasses.${candidate.deviceClass}`),
            candidate.catalogCode,
            getSpecialtyLabel(candidate.specialty, language),
          ]),
        }))}
        value={chosenIndex}
        onSelect={index => applyCandidate(candidates[index], index)}
      />
    </>
  );
}
