export const auditSubjectsSql = `
create index audit_events_by_subject on audit_events (coalesce(record_id, vehicle_id, user_id));
`;
