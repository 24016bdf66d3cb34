import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

const migration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Applied in the order of their names. Add to the end, and never change one that has shipped. */
export const migrations = {
  // The tables that better-auth and rate-limiter-flexible expect.
  '001 accounts': migration(`
    create table "user" (
      "id" uuid primary key default gen_random_uuid(),
      "name" text not null,
      "email" text not null unique,
      "emailVerified" boolean not null,
      "image" text,
      "createdAt" timestamptz not null default now(),
      "updatedAt" timestamptz not null default now()
    );
    create table "session" (
      "id" uuid primary key default gen_random_uuid(),
      "userId" uuid not null references "user" on delete cascade,
      "token" text not null unique,
      "ipAddress" text,
      "userAgent" text,
      "expiresAt" timestamptz not null,
      "createdAt" timestamptz not null default now(),
      "updatedAt" timestamptz not null
    );
    create index on "session" ("userId");
    create table "account" (
      "id" uuid primary key default gen_random_uuid(),
      "userId" uuid not null references "user" on delete cascade,
      "accountId" text not null,
      "providerId" text not null,
      "password" text,
      "accessToken" text,
      "refreshToken" text,
      "idToken" text,
      "accessTokenExpiresAt" timestamptz,
      "refreshTokenExpiresAt" timestamptz,
      "scope" text,
      "createdAt" timestamptz not null default now(),
      "updatedAt" timestamptz not null
    );
    create index on "account" ("userId");
    create table "verification" (
      "id" uuid primary key default gen_random_uuid(),
      "identifier" text not null,
      "value" text not null,
      "expiresAt" timestamptz not null,
      "createdAt" timestamptz not null default now(),
      "updatedAt" timestamptz not null default now()
    );
    create index on "verification" ("identifier");
    create unlogged table "throttle" (
      "key" varchar(255) primary key,
      "points" integer not null default 0,
      "expire" bigint
    );
  `),

  // A purchase belongs to the account of its order. Deleting the account frees it, and a refund is remembered.
  '002 purchases': migration(`
    create table "order" (
      "id" uuid primary key default gen_random_uuid(),
      "userId" uuid not null references "user" on delete cascade,
      "createdAt" timestamptz not null default now()
    );
    create index on "order" ("userId");
    create table "purchase" (
      "store" text not null,
      "transactionId" text not null,
      "orderId" uuid references "order" on delete set null,
      "purchasedAt" timestamptz not null,
      "refunded" boolean not null default false,
      "reportedAt" timestamptz not null default 'epoch',
      primary key ("store", "transactionId")
    );
    create index on "purchase" ("orderId");
  `),

  '003 ads': migration(`
    create table "ad" (
      "id" uuid primary key default gen_random_uuid(),
      "description" text not null,
      "link" text not null,
      "image" bytea not null,
      "imageType" text not null,
      "createdAt" timestamptz not null default now()
    );
  `),
};
