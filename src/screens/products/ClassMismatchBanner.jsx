import {Banner} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {parseRegistrationNumber} from '../../utils/certificateNumbers';

/** Shown when `registrationNumber` states another class than `deviceClass`. */
export function ClassMismatchBanner({
  deviceClass,
  registrationNumber = '',
  action,
}) {
  const {t} = useTranslation();
  const statedClass = parseRegistrationNumber(registrationNumber).deviceClass;
  if (!deviceClass || !statedClass || deviceClass === statedClass) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('products.classMismatch', {
        number: registrationNumber,
        statedClass: t(`common.deviceClasses.${statedClass}`),
        deviceClass: t(`common.deviceClasses.${deviceClass}`),
      })}
      action={action}
    />
  );
}
