/** Once Android has recreated the activity, the photo and folder pickers fail this way until the process ends. */
export const isLauncherLost = (error) => /unregistered ActivityResultLauncher/.test(error.message);
