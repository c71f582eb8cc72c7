export const TEST_LOGINS = {
  demoManager: 'manager@demo.example',
  demoOccupant: 'occupant@demo.example',
  demoDeleted: 'deleted@demo.example',
  labManager: 'manager@lab.example',
  labOccupant: 'occupant@lab.example',
  emptyManager: 'manager@empty.example',
  administrator: 'admin@demo.example',
};

export const DEMO_HUB = { id: 'demo-hub', secret: 'demo-hub-secret' };
export const LAB_HUB = { id: 'lab-hub', secret: 'lab-hub-secret' };
