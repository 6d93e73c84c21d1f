// The package's export map points its one-icon modules at type files that it does not ship.
declare module '@tabler/icons-react-native/*' {
  const icon: import('react').ComponentType<{ size: number; color: string; strokeWidth: number }>;
  export default icon;
}
