import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../libs/components/Button/Button';
import { TextField } from '../../../libs/components/Form/TextField';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { Introduction } from '../../../libs/components/Screen/Introduction';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import {
  checkAdultAnswer,
  createAdultQuestion,
} from '../../../libs/core/subscription/adultQuestion';

/** The question that precedes the Paywall in child mode. A wrong answer brings a new question. */
export function AdultGate({ onPass }: { onPass: () => void }): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(createAdultQuestion);
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();

  function submitAnswer(): void {
    const result = checkAdultAnswer(question, answer);
    if (result === 'correct') {
      return onPass();
    }
    setError(t(`premium.adultGate.${result}`));
    if (result === 'incorrect') {
      setQuestion(createAdultQuestion());
      setAnswer('');
    }
  }

  return (
    <Screen
      header={<ScreenHeader backIcon="close" />}
      footer={<Button label={t('common.continue')} onPress={submitAnswer} />}
    >
      <View style={styles.icon}>
        <IconBox name="teddy-bear" tone="info" size={72} isRound />
      </View>
      <Introduction
        title={t('premium.adultGate.title')}
        message={t('premium.adultGate.message')}
      />
      <TextField
        label={t('premium.adultGate.question', {
          left: question[0],
          right: question[1],
        })}
        value={answer}
        error={error}
        inputMode="numeric"
        maxLength={8}
        onChangeText={setAnswer}
        onSubmitEditing={submitAnswer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', marginBottom: -12 },
});
