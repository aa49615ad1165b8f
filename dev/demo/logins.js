export const DEMO_PASSWORD = 'kaambahi-demo';

export const LOGINS = {
  admin: {
    name: 'Asha Rao',
    email: 'asha@tarang.example',
    password: DEMO_PASSWORD,
    description: 'Admin',
  },
  manager: {
    name: 'Vikram Shetty',
    email: 'vikram@tarang.example',
    password: DEMO_PASSWORD,
    description: 'Manager',
  },
  member: {
    name: 'Meera Nair',
    email: 'meera@tarang.example',
    password: DEMO_PASSWORD,
    description: 'Member',
  },
  newOwner: {
    name: 'Nikhil Jain',
    email: 'nikhil@newfirm.example',
    password: DEMO_PASSWORD,
    description: 'Owner with no organisation yet',
  },
};

export const OWNER_EMAILS = [LOGINS.admin.email, LOGINS.newOwner.email];
