import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { messageOf } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { FormPage } from '../../ui/FormPage';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { FormAlert } from '../shared/FormAlert';
import type { ScreenProps } from '../shared/routes';
import { useSubmit } from '../shared/useSubmit';
import { StepFields } from './StepFields';
import { formSchema, STEPS, type StepName } from './steps';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth } = useStores().ports;
  const [stepName, setStepName] = useState<StepName>('signIn');
  const step = STEPS[stepName];
  const form = useForm({
    defaultValues: { email: '', code: '', password: '' },
    resolver: valibotResolver(formSchema(step)),
  });
  const { errors, isSubmitting } = form.formState;

  function goTo(name: StepName) {
    // A forgotten password is no start for a new one.
    form.reset({ ...form.getValues(), ...(name === 'askCode' && { code: '', password: '' }) });
    setStepName(name);
  }

  const submit = useSubmit(form, async (values) => {
    try {
      await step.submit(auth, values);
      if (step.next) goTo(step.next);
      else if (navigation.isFocused()) navigation.goBack();
    } catch (failure) {
      form.setError('root', { message: messageOf(failure) });
    }
  });

  return (
    <Screen>
      <Header title={step.title} exit="Cancel" onExit={() => navigation.goBack()} />
      <FormPage>
        <Text tone="secondary">{step.intro}</Text>
        <StepFields form={form} stepName={stepName} onSubmit={submit} />
        {errors.root?.message && <FormAlert message={errors.root.message} />}
        <View style={{ gap: space.sm }}>
          <Button label={step.action} busy={isSubmitting} onPress={submit} />
          {step.links.map(({ label, to }) => (
            <Button
              key={label}
              kind={to === 'signUp' ? 'plain' : 'link'}
              label={label}
              disabled={isSubmitting}
              onPress={() => goTo(to)}
            />
          ))}
        </View>
      </FormPage>
    </Screen>
  );
}
