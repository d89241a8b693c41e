/** One sentence for each error code that a user can act on. Every other code gets `unknown`. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  timeout: 'That took too long. Check your connection and try again.',
  network_unreachable: "Couldn't connect. Check your connection and try again.",
  response_invalid:
    'The reply made no sense. If this Wi-Fi has a sign-in page, open it first.',
  direct_mode: 'This needs the internet. Leave Direct Connect and try again.',
  service_unavailable:
    'Wattkeep is unavailable for a moment. Please try again.',
  unauthenticated: 'You were signed out. Please sign in again.',
  rate_limited: 'Too many tries. Please wait a moment.',
  rateLimitedFor: 'Too many tries. Try again in {{duration}}.',
  not_found: 'That is no longer on your profile.',
  code_invalid: 'That code is wrong or has expired.',
  station_limit_reached:
    'Your profile is full. Remove a station to add another.',
  station_offline: 'The station is offline.',
  charge_too_low: 'The battery is too low for that.',
  job_in_progress: 'A firmware update is in progress.',
  firmware_up_to_date: 'The station already has this firmware.',
  profile_invalid: 'The station refused that charging profile.',
  command_timeout: "The station didn't respond.",
  command_expired: "The station didn't respond in time.",
  command_failed: "The station couldn't do that.",
} as const;
