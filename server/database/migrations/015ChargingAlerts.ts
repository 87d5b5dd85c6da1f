export const chargingAlertsSql = ``;
