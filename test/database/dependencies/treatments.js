// What an action does about the records behind one reference. `addDependent(team, record)` makes one.

/** The confirmation lists it under `kind`. */
export const expectNamed = (kind, addDependent) => ({kind, addDependent});

/** The action is refused with `code`. */
export const expectRefusal = (code, addDependent) => ({code, addDependent});

/** The action changes it, as `assertResult(team, dependent)` checks. */
export const expectUpdate = (addDependent, assertResult) => ({
  addDependent,
  assertResult,
});

/** Maps each of `references` to the `reason` why the action needs to do nothing more about it. */
export const explainReferences = (reason, references) =>
  Object.fromEntries(references.map(reference => [reference, {reason}]));

export const listAsHistory = (...references) =>
  explainReferences('It records the past.', references);
