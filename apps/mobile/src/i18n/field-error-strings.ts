export const es = {
  required: 'Falta este dato',
  invalid: 'Revisa este dato',
  too_long: 'Es demasiado largo',
  too_big: 'Es demasiado alto',
  too_small: 'Es demasiado bajo',
  email_invalid: 'Escribe un correo como nombre@dominio.com',
  password_short: 'Usa al menos 8 caracteres',
  phone_invalid: 'El teléfono debe tener 10 dígitos',
  postal_code_invalid: 'El código postal debe tener 5 dígitos',
  amount_invalid: 'Escribe una cantidad como 1,250.50',
  range_reversed: 'Debe ser mayor que el mínimo',
};

export const en: typeof es = {
  required: 'This is needed',
  invalid: 'Check this',
  too_long: 'That is too long',
  too_big: 'That is too high',
  too_small: 'That is too low',
  email_invalid: 'Enter an e-mail like name@domain.com',
  password_short: 'Use at least 8 characters',
  phone_invalid: 'Phone must be 10 digits',
  postal_code_invalid: 'Postal code must be 5 digits',
  amount_invalid: 'Enter an amount like 1,250.50',
  range_reversed: 'Must be above the minimum',
};
