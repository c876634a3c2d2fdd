import wmm from 'geomagnetism/data/wmm-2025.json';

export const build = () => ({
  name: wmm.name.replace('-', ''),
  epoch: wmm.epoch,
  maxDegree: wmm.n_max,
  g: wmm.main_field_coeff_g,
  h: wmm.main_field_coeff_h,
  gPerYear: wmm.secular_var_coeff_g,
  hPerYear: wmm.secular_var_coeff_h,
});
