import {Keyboard} from 'react-native';
import {create} from 'zustand';
import {awaitAnswer} from './awaitAnswer';

export const useQuestion = create(() => ({question: null}));

// Asks {title, text?, yes, danger?} and resolves to whether the user agreed.
export function confirm(question) {
  // An open keyboard would cover the answers.
  Keyboard.dismiss();
  return awaitAnswer(answer =>
    useQuestion.setState({question: answer && {...question, answer}}),
  );
}
