export const staff: string[] = [
  `create table audit_trail (
     id bigint generated always as identity primary key,
     staff_id uuid,
     action text not null,
     subject text not null,
     detail json not null,
     at timestamptz not null
   )`,
  `create trigger audit_never_changes before update or delete or truncate on audit_trail
     for each statement execute function refuse_change()`,
]
