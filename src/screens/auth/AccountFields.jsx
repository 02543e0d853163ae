import {PasswordField, TextField} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MIN_PASSWORD_LENGTH = 8;

export function EmailField() {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      isRequired
      validate={email =>
        !EMAIL_PATTERN.test(email.trim()) && t('auth.invalidEmail')
      }
      maxLength={254}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const {t} = useTranslation();
  const hint = t('auth.passwordHint', {minLength: MIN_PASSWORD_LENGTH});
  return (
    <PasswordField
      name="password"
      label={t('auth.password')}
      hint={hint}
      validate={password => password.length < MIN_PASSWORD_LENGTH && hint}
      autoComplete="new-password"
      submitsForm
      {...fieldProps}
    />
  );
}

export function DisplayNameField() {
  const {t} = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('auth.displayName')}
      maxLength={100}
      autoComplete="name"
      isRequired
    />
  );
}

/** An invite or reset code. The server ignores its case and separators. */
export function CodeField(fieldProps) {
  return (
    <TextField
      name="code"
      placeholder="XXXXX-XXXXX"
      maxLength={50}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      isRequired
      {...fieldProps}
    />
  );
}
