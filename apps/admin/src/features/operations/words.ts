import { defineWords } from '../../i18n/words';

export const useWords = defineWords({
  audit: ['Bitácora', 'Audit log'],
  auditSearch: ['Persona, producto, SKU o número de pedido', 'Person, product, SKU or order number'],
  who: ['Quién', 'Who'],
  what: ['Qué', 'What'],
  change: ['Antes → después', 'Before → after'],
  jobs: ['Tareas atoradas', 'Stuck jobs'],
  jobsHint: [
    'Fallaron tres veces o más. Se siguen reintentando solas.',
    'These have failed three times or more. They go on being retried.',
  ],
  noChanges: ['Aquí queda cada cambio que hace el personal.', 'Every change that staff make is kept here.'],
  noJobs: ['Ninguna tarea está atorada.', 'No job is stuck.'],
  job: ['Tarea', 'Job'],
  tries: ['Intentos', 'Tries'],
  error: ['Último error', 'Last error'],
  nextTry: ['Próximo intento', 'Next try'],
  outbox: ['Mensajes', 'Outbox'],
  outboxHint: [
    'La demo no envía nada: sus SMS, correos y notificaciones llegan aquí.',
    'The demo sends nothing: its texts, e-mails and pushes land here.',
  ],
  to: ['Para', 'To'],
  message: ['Mensaje', 'Message'],
});
