export const flights = {
  title: 'Flight status',
  pro: 'Pro',
  check: 'Check status',
  checked: 'Checked {{age}}',
  incomplete: 'Add the date and a flight number, such as BA117, to check its status.',
  notFound:
    'No status for {{number}} on {{date}} yet. Check the number, or try again closer to departure.',
  otherRoute:
    '{{number}} isn’t listed between this card’s airports on {{date}}. Check the number and the airports.',
  departure: 'Departure',
  arrival: 'Arrival',
  scheduledAt: 'Was {{time}}',
  terminal: 'Terminal {{terminal}}',
  gate: 'Gate {{gate}}',
  baggageBelt: 'Baggage belt {{baggageBelt}}',
  statuses: {
    scheduled: 'Scheduled',
    delayed: 'Delayed',
    boarding: 'Boarding',
    departed: 'Departed',
    landed: 'Landed',
    cancelled: 'Canceled',
    diverted: 'Diverted',
    unknown: 'Status unknown',
  },
  errors: { provider_not_configured: 'Flight status is unavailable on this server.' },
};
