import {TextInput} from 'react-native';
import {config} from 'zod';

// Otherwise zod tries eval, which the content security policy reports.
config({jitless: true});

// The bottom sheet's text input calls this on blur, by its native name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
