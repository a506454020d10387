export type MoreParams = {
  OwnProfile: undefined;
  OwnPhones: undefined;
  OwnPassword: undefined;
  OwnDevices: undefined;
  PermissionStatus: undefined;
};
