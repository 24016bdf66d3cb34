export type ServicePorts = object;
