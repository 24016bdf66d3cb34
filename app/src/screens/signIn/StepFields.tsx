import { MIN_PASSWORD_LENGTH } from '@photo-organizer/api';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../ui/FormField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { measure, space } from '../../ui/theme';
import { STEPS, type StepName, type Values } from './steps';

interface Props {
  form: UseFormReturn<Values>;
  stepName: StepName;
  onSubmit: () => void;
}

export function StepFields({ form, stepName, onSubmit }: Props) {
  const [isShown, setShown] = useState(false);
  const { fields } = STEPS[stepName];
  const isNew = stepName !== 'signIn';

  /** Return moves on to the next field, and submits from the last. */
  function field(name: keyof Values) {
    const names = Object.keys(fields) as (keyof Values)[];
    const next = names[names.indexOf(name) + 1];
    return {
      name,
      control: form.control,
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: next ? 'next' : 'go',
      onSubmitEditing: next ? () => form.setFocus(next) : onSubmit,
    } as const;
  }

  return (
    <View style={styles.fields}>
      <FormField
        {...field('email')}
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
      />
      {fields.code && (
        <FormField
          {...field('code')}
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      )}
      {fields.password && (
        <View>
          <FormField
            {...field('password')}
            label={fields.code ? 'New password' : 'Password'}
            hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            secureTextEntry={!isShown}
            style={styles.password}
          />
          <View style={styles.reveal}>
            {/* As tall as the field's label, at any text size. */}
            <Text variant="label" aria-hidden>
              {' '}
            </Text>
            <IconButton
              label={isShown ? 'Hide password' : 'Show password'}
              glyph={isShown ? EyeOff : Eye}
              tone="secondary"
              onPress={() => setShown(!isShown)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  password: { paddingRight: measure.button },
  reveal: { position: 'absolute', top: space.hair, right: space.hair, gap: space.xs },
});
