export const zakat = {};
