import { object, ref, string } from 'yup';

const HANDLE_LENGTH_MESSAGE = 'Use 3 to 20 characters';

const newPasswordSchema = string()
  .required('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(128, 'Use 128 characters or fewer');

export const signInSchema = object({
  handle: string().trim().required('Enter your handle'),
  password: string().required('Enter your password'),
});

export const signUpSchema = object({
  handle: string()
    .trim()
    .required('Choose a handle')
    .min(3, HANDLE_LENGTH_MESSAGE)
    .max(20, HANDLE_LENGTH_MESSAGE)
    .matches(/^[\w.-]*$/, 'Use only letters, digits, dots, dashes and underscores'),
  password: newPasswordSchema,
});

export const passwordChangeSchema = object({
  currentPassword: string().required('Enter your current password'),
  newPassword: newPasswordSchema.notOneOf([ref('currentPassword')], 'Choose a different password'),
});
