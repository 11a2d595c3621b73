import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

/** A masked field with a button that reveals its text. */
export function SecretField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      size={20}
      color="secondaryText"
      label={t(isRevealed ? 'common.hideText' : 'common.showText')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return <TextField secureTextEntry={!isRevealed} trailing={revealButton} {...props} />;
}
