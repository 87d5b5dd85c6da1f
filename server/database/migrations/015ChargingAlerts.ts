export const chargingAlertsSql = `
alter table users add column is_charging_alert_enabled boolean not null default true;
`;
