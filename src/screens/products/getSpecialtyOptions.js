import {getSpecialtyLabel} from '../../constants/specialties';

/** OptionSheet options for `specialties`, sorted by their labels in `language`. */
export function getSpecialtyOptions(specialties, language) {
  const collator = new Intl.Collator(language);
  return [...new Set(specialties)]
    .map(value => ({value, label: getSpecialtyLabel(value, language)}))
    .sort((first, second) => collator.compare(first.label, second.label));
}
