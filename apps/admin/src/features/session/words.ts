import { defineWords } from '../../i18n/words';

export const useWords = defineWords({
  office: ['Administración', 'Back office'],
  signIn: ['Entrar', 'Sign in'],
  signOut: ['Cerrar sesión', 'Sign out'],
  password: ['Contraseña', 'Password'],
  currentPassword: ['Contraseña actual', 'Current password'],
  newPassword: ['Contraseña nueva', 'New password'],
  changePassword: ['Cambiar contraseña', 'Change password'],
  createOwner: ['Crear la cuenta del dueño', "Create the owner's account"],
  otherLanguage: ['English', 'Español'],
  demo: [
    'Demo: manager@demo.test (o clerk, accountant, owner), contraseña martillo123',
    'Demo: manager@demo.test (or clerk, accountant, owner), password martillo123',
  ],
});
