import i18next from 'i18next';

// Options for Choices and Tabs: optionsOf('common.levels', LEVELS).
export const optionsOf = (group, values) =>
  values.map(value => ({value, label: i18next.t(`${group}.${value}`)}));
