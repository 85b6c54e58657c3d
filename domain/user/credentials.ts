import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter an email like name@example.com.')),
});

export const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const signInFormSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const registrationFormSchema = emailFormSchema.extend({
  password: z.string().min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`),
});
