-- Devices that have signed in as a user. Each has its own allowance of sign-in attempts.
CREATE TABLE known_devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A hash of the device's token.
  device_id text NOT NULL,
  used_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, device_id)
);

-- Each allowance has its own code, which no other can replace or use up.
ALTER TABLE sign_in_codes
  ADD allowance text NOT NULL DEFAULT 'shared',
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (user_id, allowance);
