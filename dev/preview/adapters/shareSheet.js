function followLink(attributes) {
  Object.assign(document.createElement('a'), attributes).click();
  return true;
}

/** Resolves whether `data` was shared. Follows the link instead where the browser has no share sheet or refuses it. */
async function shareOrFollowLink(data, linkAttributes) {
  if (!navigator.canShare?.(data)) {
    return followLink(linkAttributes);
  }
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error.name !== 'AbortError' && followLink(linkAttributes);
  }
}

export const shareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    const content = await (await fetch(uri)).blob();
    return shareOrFollowLink(
      { files: [new File([content], fileName, { type: mimeType })] },
      { href: uri, download: fileName },
    );
  },

  shareText: ({ subject, text, email = '' }) =>
    shareOrFollowLink(
      { title: subject, text },
      {
        href: `mailto:${encodeURIComponent(email)}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`,
      },
    ),
};
