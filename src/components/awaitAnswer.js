// Resolves to a person's answer. `show(answer)` puts the question up, with the
// function that answers it, and `show(null)` takes it down.
export const awaitAnswer = show =>
  new Promise(resolve =>
    show(value => {
      show(null);
      resolve(value);
    }),
  );
