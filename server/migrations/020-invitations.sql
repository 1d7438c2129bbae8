create table invitations (
  id uuid primary key,
  business_id uuid not null,
  branch_id uuid not null,
  role text not null check (role in ('manager', 'staff')),
  -- A phone number in E.164, or an e-mail address.
  recipient text not null,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'declined')),
  sent_at timestamptz,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  foreign key (business_id, branch_id) references branches (business_id, id)
);
create unique index on invitations (branch_id, recipient) where status <> 'accepted';
create index on invitations (business_id, created_at);
create index on invitations (recipient, created_at);
create index on invitations (expires_at);
