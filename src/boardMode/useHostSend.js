import useActing from './useActing';

// `send`, with the account's own rights, for the ops that a board may not make.
export default function useHostSend() {
  return useActing({asHost: true}).act;
}
