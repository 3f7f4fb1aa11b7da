export const SHOOT_LIMITS = {
  title: {maxLength: 80},
  script: {maxLength: 20_000},
  paceWpm: {minimum: 80, maximum: 220},
};
