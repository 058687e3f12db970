import {Keyboard} from 'react-native';
import {create} from 'zustand';

export const useQuestion = create(() => ({question: null}));

// Asks {title, text?, yes, danger?} and resolves to whether the user agreed.
export function confirm(question) {
  // An open keyboard would cover the answers.
  Keyboard.dismiss();
  return new Promise(resolve => {
    function answer(agreed) {
      useQuestion.setState({question: null});
      resolve(agreed);
    }
    useQuestion.setState({question: {...question, answer}});
  });
}
