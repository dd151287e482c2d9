// A browser has no calendar. Nothing else is called once the permission is 'unavailable'.
export const DeviceCalendar = { permission: async () => 'unavailable' };
