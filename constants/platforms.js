export const PLATFORMS = {
  instagram: {name: 'Instagram', icon: 'logo-instagram'},
  tiktok: {name: 'TikTok', icon: 'logo-tiktok'},
  youtube: {name: 'YouTube', icon: 'logo-youtube'},
  linkedin: {name: 'LinkedIn', icon: 'logo-linkedin'},
  facebook: {name: 'Facebook', icon: 'logo-facebook'},
};
