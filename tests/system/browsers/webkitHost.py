"""A window for WebKitWebDriver to drive: webkitHost.py FOLDER [--private].

WebKit's own MiniBrowser is always private under automation, and has the storage APIs off.
"""

import os
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2

# Without FileSystemWritableStream, as in Safari before 26.
FEATURES = {
    "StorageAPI": True,
    "StorageAPIEstimate": True,
    "FileSystem": True,
    "AccessHandle": True,
    "FileSystemWritableStream": False,
}

folder = sys.argv[1]
if "--private" in sys.argv:
    data = WebKit2.WebsiteDataManager.new_ephemeral()
else:
    data = WebKit2.WebsiteDataManager(
        base_data_directory=f"{folder}/data", base_cache_directory=f"{folder}/cache"
    )
context = WebKit2.WebContext(website_data_manager=data)
context.set_automation_allowed(True)

settings = WebKit2.Settings(enable_write_console_messages_to_stdout=True)
features = WebKit2.Settings.get_all_features()
for feature in map(features.get, range(features.get_length())):
    if feature.get_identifier() in FEATURES:
        settings.set_feature_enabled(feature, FEATURES[feature.get_identifier()])

view = WebKit2.WebView(web_context=context, settings=settings, is_controlled_by_automation=True)
view.connect("close", Gtk.main_quit)
window = Gtk.Window(default_width=390, default_height=844, child=view)
window.show_all()


def start_automation(_context, session):
    session.set_application_info(WebKit2.ApplicationInfo())
    session.connect("create-web-view", lambda _session: view)


def save_in_folder(download, name):
    download.set_destination("file://" + os.path.join(folder, name))
    return True


context.connect("automation-started", start_automation)
context.connect(
    "download-started",
    lambda _context, download: download.connect("decide-destination", save_in_folder),
)
Gtk.main()
