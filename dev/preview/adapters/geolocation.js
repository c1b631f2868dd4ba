export const geolocation = {
  getPosition: options =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, options),
    ),
};
