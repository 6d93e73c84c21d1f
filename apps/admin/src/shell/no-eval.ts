import { z } from 'zod';

// The content policy forbids the code that zod would compile. This must run before any schema is made.
z.config({ jitless: true });
