/** The sample people. Each signs in with a real code, which the terminal prints. */
export const SAMPLE_LOGINS = {
  restaurant: {
    phone: '0803 000 0001',
    name: 'Adaeze Okafor',
    about: 'owns Ata Kitchen, a restaurant',
  },
  manager: { phone: '0803 000 0002', name: 'Segun Adeyemi', about: 'manages its Lekki branch' },
  staff: { phone: '0803 000 0003', name: 'Blessing Eze', about: 'is staff at its Lekki branch' },
  salon: { phone: '0803 000 0004', name: 'Funke Balogun', about: 'owns Irun Studio, a salon' },
  hotel: {
    phone: '0803 000 0005',
    name: 'Ibrahim Danjuma',
    about: 'owns Zuma View Suites, a hotel',
  },
  stall: {
    phone: '0803 000 0006',
    name: 'Hauwa Bello',
    about: 'owns Mai Suya Spot, a night grill',
  },
  invitee: { phone: '0803 000 0007', name: 'Emeka Nnadi', about: 'is invited to join Ata Kitchen' },
};
